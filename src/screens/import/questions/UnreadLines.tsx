import { Card } from "../../../components/cards/Card";
import { Row } from "../../../components/rows/Row";
import { ask } from "../../../components/sheets/ask";
import { t } from "../../../translations";
import { Few } from "../review/Few";

interface Props {
  lines: readonly { at: number; text: string }[];
  onFillIn: (at: number) => void;
}

/** Lines that looked like courses and weren't read. Each can be filled in by hand. */
export function UnreadLines({ lines, onFillIn }: Props) {
  const title = t("review.unread", { count: lines.length });

  async function show() {
    const chosen = await ask<number>({
      title,
      subject: (choose) => (
        <Card>
          <Few of={lines}>{({ at, text }) => <Row title={text} onPress={() => choose(at)} />}</Few>
        </Card>
      ),
      body: t("review.unreadBody"),
      cancel: t("common.close"),
    });
    if (chosen !== undefined) onFillIn(chosen);
  }

  return <Row title={title} detail={lines[0] && t("review.quoted", lines[0])} onPress={show} />;
}
