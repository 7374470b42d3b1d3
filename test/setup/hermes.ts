// Node has APIs that Hermes lacks. Without them, a test fails where the phone would.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
