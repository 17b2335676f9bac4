/** Whether the lawyer offers at least one consultation type. */
export function hasAnyFee(fees) {
  return Object.values(fees).some(feeKurus => feeKurus !== null);
}
