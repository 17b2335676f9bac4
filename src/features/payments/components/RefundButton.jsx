import { RefundAction } from './RefundAction';

/** Shown only while the user may refund `consultation`. `onRefunded` receives the updated consultation. */
export function RefundButton({ consultation, onRefunded }) {
  return (
    <RefundAction
      consultationId={consultation.id}
      amountKurus={consultation.feeKurus}
      isPermitted={consultation.actions.includes('refund')}
      onRefunded={onRefunded}
    />
  );
}
