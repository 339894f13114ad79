export const REPORT_CATEGORY_LABELS = {
  harassment: 'Harassment',
  inappropriate: 'Inappropriate',
  spam: 'Spam',
  other: 'Something else',
};
