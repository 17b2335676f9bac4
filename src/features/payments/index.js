import { PaymentsScreen } from './screens/PaymentsScreen';
import { PaymentSummaryScreen } from './screens/PaymentSummaryScreen';

export { RefundButton } from './components/RefundButton';
export { useCurrentMonthTotal } from './hooks/usePayments';
export { getPaymentState } from './utils/paymentStates';

export const paymentsScreens = {
  Payments: PaymentsScreen,
  PaymentSummary: PaymentSummaryScreen,
};
