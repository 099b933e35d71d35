// Hermes has no Intl.PluralRules, and without it i18next gives Arabic two forms where it has six.
import 'intl-pluralrules';
