// Hermes has no Intl.PluralRules of its own.
import "intl-pluralrules";
