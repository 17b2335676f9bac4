import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedStatementEntryList']>} */
export async function fetchPayments(cursor) {
  const response = await apiClient.get('/payments', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<Schemas['StatementEntry']>} */
export async function fetchPayment(paymentId) {
  const response = await apiClient.get(`/payments/${paymentId}`);
  return response.data;
}

/** @returns {Promise<Schemas['MonthlyTotal'][]>} */
export async function fetchMonthlyTotals() {
  const response = await apiClient.get('/payments/monthly-totals');
  return response.data;
}

/** @returns {Promise<Schemas['Consultation']>} */
export async function refundConsultation(consultationId) {
  const response = await apiClient.post(
    `/consultations/${consultationId}/refund`,
  );
  return response.data;
}
