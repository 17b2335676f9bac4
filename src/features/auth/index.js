import { ConfirmSignUpScreen } from './screens/ConfirmSignUpScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { LegalDocumentScreen } from './screens/LegalDocumentScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export {
  requestPasswordReset,
  requestReauthenticationCode,
  revokeCurrentToken,
} from './api/authApi';
export { CodeFormScreen } from './components/CodeFormScreen';
export { ConfirmationCodeField } from './components/ConfirmationCodeField';
export { ConsentGate } from './components/ConsentGate';
export { ContactField } from './components/ContactField';
export { FormScreen } from './components/FormScreen';
export { PasswordField } from './components/PasswordField';
export { useApiForm } from './hooks/useApiForm';
export { ResetPasswordScreen };
export { formatContact } from './utils/contact';
export {
  CODE_LENGTH,
  contactFormSchema,
  currentPasswordSchema,
  fullNameFormSchema,
  newPasswordSchema,
} from './utils/schemas';

export const authScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ConfirmSignUp: ConfirmSignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};

export const legalScreens = { LegalDocument: LegalDocumentScreen };
