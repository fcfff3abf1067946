// Every word that the reader knows, in lower case but for the marks. Entries are split at commas.
// Those that go into a pattern may use a regular expression's syntax.

const list = (entries: string) => entries.trim().split(/\s*,\s*/);
const set = (entries: string): ReadonlySet<string> => new Set(list(entries));
const either = (entries: string) => `(?:${list(entries).join("|")})`;
const anywhere = (entries: string) => new RegExp(`\\b${either(entries)}\\b`);
const beginning = (entries: string) => new RegExp(`^${either(entries)}\\b`);
const whole = (entries: string) => new RegExp(`^${either(entries)}$`);

/** From each word to the name of its list. */
function meanings<Meaning extends string>(lists: Record<Meaning, string>) {
  const names = Object.keys(lists) as Meaning[];
  return new Map(names.flatMap((name) => list(lists[name]).map((word) => [word, name] as const)));
}

// Marks

export const MARKS = meanings({
  pass: "P, S, CR, CE, PASS, PASSED, PS, PA, SAT, SATISFACTORY, CRE",
  transfer: "T, TR, TC, TP, TS, TCR, TRN, TRF",
  inProgress: "IP, IPR, RG, I, INC, INP, WIP, CIP, REG, ENR",
  withdrawn: "W, WD, U, NC, NP, WP, WDN, WDR, NCR, WITHDRAWN, WITHDREW, WITHDRAWAL, UNSATISFACTORY",
  leftOut: "AU, AUD, AUDIT",
  unknown: "WF, WU, FN, FX, XF, NR, NG, N, Q, X, Z, EX, ABS, AEG, DEF, DNW, SDF, FAIL, FAILED",
});

/** What is printed beside a row's figures. */
export const FLAGS = meanings({
  completed: "taken, completed, complete, done, finished, graded",
  in_progress:
    "in progress, in-progress, in_progress, enrolled, registered, current, taking, ongoing, >ip, >i, rw",
  planned: "planned, plan, future, not started, not taken, to do, todo, preregistered, remaining",
  transfer: "transfer, transferred",
  excluded: "excluded, exclude, excl, ext, xtr, forgiven, replaced, >x, >d",
  repeat: "repeat, repeated, retake, retaken, included, rep, rpt, rp, >r",
});

/** How a course is graded, printed after its hours. */
export const GRADING_BASIS = whole(`.*grading(?: basis| option)?, (?:\\w+ )?letter(?: grade)?,
  (?:pass|credit|satisfactory) ?/.+, student option, numeric`);
/** Beside another mark, this too is how the course is graded, and neither is its grade. */
export const REGULAR_GRADING = "REG";

/** Letters that are flags after the points, and grades anywhere else. */
export const LAST_LETTERS = meanings({ excluded: "E", repeat: "I, R" });

// Terms

export const SEASONS = meanings({
  fall: "fall, autumn",
  winter: "winter, wintersession, wintermester, intersession, interim, iap, j-term, january term",
  spring: "spring",
  summer: "summer, maymester, may term",
});
export const SHORT_SEASONS = meanings({
  fall: "autum, fal, aut, fa, fl, fs, fw, au, fq, f",
  winter: "winte, wint, wntr, win, wtr, wi, wn, wq, w",
  spring: "sprin, sprng, sprg, spr, spg, sp, sq, s",
  summer: "summe, summ, sumr, sum, smr, su, sm, ss",
});
export const STARTING_MONTHS = meanings({
  fall: "aug, sep",
  spring: "jan, feb",
  summer: "may, jun, jul",
});
export const WINTER_MONTH = "january";
export const TERM_NOUN = either("semester, trimester, quarter, session, term, sem, qtr, sess, ses");
export const TERM_LENGTH = either("full, long, short, mini, regular, extended");
export const TERM_LABEL = new RegExp(`^${TERM_NOUN}:$`, "i");
export const YEARS_OF_STUDY = list("freshman, sophomore, junior, senior");
export const ORDINALS = list(
  "first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth",
);
export const CARDINALS = list("one, two, three, four, five, six, seven, eight, nine, ten");
export const NUMERALS = list("i, ii, iii, iv, v, vi, vii, viii, ix, x");

/** May stand before the term in its heading. */
export const TERM_LEADS = set(`term, semester, quarter, session, period, academic, year, ay,
  undergraduate, graduate, ugrd, ug, regular, current, planned, transferred, to, courses, classes, grades,
  min, minimum, sequence, schedule, block, suggested, recommended`);

/** Make a remark of a term beside them. */
export const TERM_REMARK = anywhere(`admit\\w*, admission, matric\\w*, catalog\\w*, bulletin,
  effective, graduation, expected, anticipated, awarded, conferred, enter\\w*, entry, start\\w*,
  currently, last, printed, declared, offered, repeated, retaken`);

// Codes and titles

/** Come before a number without being a subject. */
export const NOT_SUBJECTS = set(`gpa, cgpa, qpa, page, of, to, since, from, before, after, until,
  and, or, the, in, for, at, by, on, total, totals, term, year, level, box, room, suite, id, no,
  ssn, ug, top, class, grade, credit, credits, hours, hrs, units, points, least, minimum, min,
  maximum, max, select, choose, take, complete, any, need, needs, attempted, passed, earned, cum, cumulative, overall, date, rev,
  about, over, only, all, area, goal, tier, block, group, part, step, section, phone, fax, tel, catalog, copyright,
  jan, feb, apr, may, jun, jul, aug, sep, sept, oct, nov, dec, january, february, march, april,
  june, july, august, september, october, november, december, fall, spring, summer, winter, ay`);

/** In the place of a course's number. */
export const UNNUMBERED = either("XXXX?, ELEC?, ELECT, TRA, TRAN, TRNS, LDIV, UDIV");

/** A title doesn't end on one, and a code or term after one is only mentioned. */
export const LINKS = set("and, or, &, of, to, in, for, the, with, from, by, on, except, since");

export const LEVELS = set("ug, gr, ugrd, grad, undergraduate, graduate, lec, lecture");

/** Begins a line, or the rest of one, whose codes are not rows. */
export const MENTION = anywhere(`still needed, needs?, ^from$, select from, choose from, not from,
  satisfied by, pre-?req\\w*, co-?req\\w*, equivalent, same as, cross-?listed, formerly,
  ^take, class(?:es)? in, credits? (?:in|from), course list(?= )`);

// Amounts

export const HOUR_UNITS = set(`credit, credits, credit(s, cr, crs, cred, hour, hours, hour(s, hr,
  hrs, unit, units, unit(s, ch, sh, s.h, sch, ects`);
/** Before "Hours:", these name hours that are not the credit hours. */
export const OTHER_HOURS = set("lecture, lab, laboratory, class, clinical, contact, studio");
export const VALUE_LABELS = set("grade, mark, term, semester, status, points, earned, attempted");

// Lines between the rows

export const SECTIONS = {
  transfer:
    beginning(`(?:\\w+ of )?transfer(?:red)?(?:\\W\\w+)?(?: \\w+)? (?:credits?|units|course\\w*|work),
    transfers?$, (?:test|exam\\w*|ap|ib|clep|other|external) credits?, credit by exam\\w*,
    advanced (?:placement|standing)`),
  inProgress: beginning(`(?:course\\S*|work|classes) in.progress, in.progress,
    current(?:ly)? (?:course\\w*|enroll\\w*|registration|schedule), registered courses`),
  planned: beginning("(?:planned|future|remaining) courses, planned$, pre-?registered"),
  unused: beginning(`(?:courses )?not (?:used|counted|applied), unused, insufficient,
    fall.?through, over the limit`),
  own: beginning(`institution(?:al)? (?:credit|course\\w*), (?:beginning|start) of,
    (?:under)?graduate (?:academic )?record, completed courses, courses (?:completed|taken)`),
};

export const PAGE_MARK = anywhere("page \\d+, https?, continued on");
export const SUMMARY = anywhere(`(?:sub)?totals?, [a-z]?gpa, qpa, g.p.a, cum, cumulative, overall,
  average, attempt(?:ed)?, earned, ehrs, standing, page, dean's, applied:`);
export const TRANSFER_SUMMARY = anywhere("transfer (?:\\w+ )?totals?");
export const TOTAL_HOURS = beginning("total (?:hours|credits?|units)");
export const TERM_SUMMARY = beginning("(?:term|semester) (?:gpa|totals?)");
/** Found in sentences, and not in headings. */
export const PROSE = anywhere(
  "is, are, was, were, be, been, has, have, must, will, can, you, your, this, these",
);
export const CUMULATIVE = anywhere(
  "cum, cumul, cumulative, overall, cgpa, career, institution(?:al)?",
);
export const WITHOUT_TRANSFER = whole("institution(?:al)?");
export const GPA = anywhere("c?gpa, qpa, g.p.a, average");
export const OTHER_GPA = anywhere(`transfer, trans, major, combined, comb, minimum, min, least,
  required, requires?, maintain, must, goal, target`);

/** A line about the row above it. */
export const REPEAT_REMARK = beginning("repeat(?:ed)?, excluded?, grade (?:replace|forgive)\\w*");
export const EXCLUSION = anywhere(
  "exclu\\w*, excl, forgiven, replaced, not (?:included|counted|in)",
);
export const OUTSIDE_GPA = anywhere(
  "(?:not (?:included |counted )?in|excluded from) (?:the )?(?:c?gpa|average)",
);
export const TRANSFER_REMARK = beginning("satisfied by");
/** The row below is another school's name for a transfer credit. */
export const INCOMING = whole("incoming courses?");

export const GROUP = anywhere(`requirements?, required, core, major, minor, electives?, courses,
  specialization, concentration, emphasis, track, option, foundations?, general education, gen ed,
  distribution, breadth, prerequisites, capstone, coursework, cognates?`);
export const NOT_GROUP = anywhere(
  "^(?:sub )?requirement(?: unfulfilled)?$, courses used, legend, transcript, student, advisor",
);
export const DEGREE = anywhere(`degree, bachelor\\w*, master\\w*, associate\\w*, graduat(?:e|ion),
  program, b\\.?[sa]`);
export const OPEN_SLOT = anywhere(`electives?, choose, select, choice, any, general education,
  gen ed, requirement, of the following`);
export const REQUIRED = anywhere("required, requires, minimum");
/** What an audit says of a requirement, before or after its name. */
export const VERDICT_ABOVE = whole("requirement (?:complete|unfulfilled|in progress)");
export const VERDICT_BEFORE = beginning("ok, no, ip");
export const VERDICT_AFTER = new RegExp(
  `(?:^| )${either("(?:not |in)?complete, (?:not )?satisfied, in.progress, (?:not )?met")}$`,
);

// Tables

const HOURS = `(?:(?:course|total|semester|sem|no of|number of|num) )?${either(`credits?, cr, crs,
  creds?, hours?, hrs?, units?, ch, sh, sch, ects, weight, wgt`)}(?: (?:hours?|hrs?|value|units?|points))?`;
const COURSE = either("courses?, class(?:es)?, crs, module, unit, subject, paper");

/** A header's cell names the first column that it matches. Of two columns of a kind, the earlier entry wins. */
export const COLUMNS = [
  ["hours", whole(`(?:${HOURS} )?att(?:empt(?:ed)?)?(?: ${HOURS})?`)],
  ["hours", whole(HOURS)],
  ["hours", whole(`(?:${HOURS} )?(?:earned|passed|awarded|taken)(?: ${HOURS})?`)],
  ["code", whole(`(?:${COURSE} ?)?code, ${COURSE} ?id`)],
  ["number", whole(`(?:(?:${COURSE}|catalog|cat) ?)?(?:number|num|nbr|no)`)],
  ["subject", whole("subject, subj, dept, department, prefix, subject area")],
  ["title", whole(`(?:${COURSE} ?)?title, ${COURSE} ?name, name of ${COURSE}, long title`)],
  ["title", whole(`(?:${COURSE} )?desc(?:r|ription)?, name`)],
  [
    "course",
    whole(
      `${COURSE}, ${COURSE} (?:.*title|list(?:ing)?), registrations?(?: used)?, satisfied with`,
    ),
  ],
  ["grade", whole("letter(?: ?grade)?, grade letter")],
  ["grade", whole("(?:(?:final|course|my|official) )?grades?(?: earned| received)?, grd, gr")],
  ["grade", whole("(?:final )?marks?, mrk, result, score, percent(?:age)?(?: grade)?")],
  ["points", whole("(?:quality|total|honor|earned grade) (?:points|pts), qpts, qp")],
  ["points", whole("(?:grade )?(?:points?|pts)")],
  ["term", whole(`(?:academic |year )?(?:${TERM_NOUN}|period)(?: \\w+)?, when(?: taken)?, season`)],
  ["year", whole("(?:academic |school )?(?:year|yr)(?: taken)?")],
  ["status", whole("(?:course )?status, progress, completed?, done")],
  [
    "group",
    whole("(?:requirement |course )?(?:group|category|area|block)s?, requirements?(?: \\w+)?"),
  ],
  ["transfer", whole("(?:is )?transfer(?:red)?(?: credit)?")],
  ["excluded", whole("excluded?(?: from gpa)?")],
  ["notes", whole("r, repeat(?:ed)?, notes?, remarks?, comments?")],
] as const;

/** A name that none of those match is known by the first of these words that it holds. */
export const COLUMN_WORDS = [
  [
    null,
    anywhere(`student, instructor, professor, teacher, school, institution, college, room, avg,
    average, median, mid\\w*, min\\w*, max\\w*, expected, target, goal, basis, mode, option, type, level,
    scale, value, gpa, points?, pts, offered, pre\\w*req\\w*, co\\w*req\\w*, req, lec\\w*, lab, contact,
    cum\\w*, needed, remaining, equiv\\w*, originating, transfer, date`),
  ],
  ["hours", anywhere("credits?, hours?, hrs, units")],
  ["grade", anywhere("grades?")],
  ["term", anywhere(TERM_NOUN)],
  ["subject", anywhere("prefix, dept, subj")],
  ["title", anywhere("title, name")],
  ["course", anywhere("courses?, class(?:es)?")],
] as const;

export const YES = set("yes, y, true, x, 1, ✓, ✔");
/** In a header, these say that the hours come last, after those spent in class. */
export const CONTACT_HOURS =
  /\b(?:lec\w*|class|theory|l) (?:\S+ )?(?:lab\w*|practical|p) (?:\S+ ){0,3}(?:cr\w*|c)\b/;
export const GRADES = anywhere("grades?, gpa");
export const GRADE_AFTER_HOURS = anywhere(`(?:${HOURS}|attempted|earned) grade(?! points)`);
export const GRADE_BEFORE_HOURS = anywhere(`grade (?:${HOURS}|attempted|earned)`);
export const MINIMUM_GRADE = anywhere("min(?:imum)? grade");
