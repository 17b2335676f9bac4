import { BookingRequestedScreen } from './screens/BookingRequestedScreen';
import { BookSlotScreen } from './screens/BookSlotScreen';
import { PaymentScreen } from './screens/PaymentScreen';
import { RescheduleScreen } from './screens/RescheduleScreen';

export const bookingScreens = {
  BookSlot: BookSlotScreen,
  Payment: PaymentScreen,
  BookingRequested: BookingRequestedScreen,
  Reschedule: RescheduleScreen,
};
