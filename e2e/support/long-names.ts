export const LONG_PERSON_NAME = 'Abdulrahman Mohammed Abdulaziz Al-Abdulkarim Al-Shammari Jr.';
export const LONG_ENGLISH_TITLE =
  'Retail Banking Platform Modernization and Regulatory Compliance, Phase Two';
export const LONG_ARABIC_TITLE =
  'برنامج تطوير الخدمات الإلكترونية للموظفين وربطها بأنظمة الموارد البشرية والمالية';
export const LONG_URL =
  'https://wiki.alnakheel.example/specifications/transfer_limits_and_daily_thresholds_v12';
