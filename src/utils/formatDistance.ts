/** "50 m" in steps of 5 metres, or "1.2 km" with the decimal separator of `language`. */
export function formatDistance(meters: number, language: string): string {
  const roundedMeters = Math.max(5, Math.round(meters / 5) * 5);
  return roundedMeters < 1000
    ? `${roundedMeters} m`
    : `${(meters / 1000).toLocaleString(language, { maximumFractionDigits: 1 })} km`;
}
