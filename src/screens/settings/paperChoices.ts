export const PAPER_CHOICES = ([58, 80] as const).map((value) => ({ value, label: `${value} mm` }));
