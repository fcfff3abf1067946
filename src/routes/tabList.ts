import { t } from "../translations";

export const TABS = [
  { name: "Me", label: t("me.title"), icon: "account-outline", selectedIcon: "account" },
  {
    name: "Plan",
    label: t("plan.title"),
    icon: "view-agenda-outline",
    selectedIcon: "view-agenda",
  },
  {
    name: "Semesters",
    label: t("semesters.title"),
    icon: "calendar-blank-outline",
    selectedIcon: "calendar-blank",
  },
  { name: "Settings", label: t("settings.title"), icon: "cog-outline", selectedIcon: "cog" },
] as const;
