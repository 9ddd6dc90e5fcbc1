/** A countdown that ends on a `referenceDate` other than `today` must not read "Today". */
export function toReferenceCountdown(countdown, referenceDate, today) {
  const isOtherDay = countdown.status === 'today' && referenceDate !== today;
  return isOtherDay ? { ...countdown, status: 'referenceDay' } : countdown;
}
