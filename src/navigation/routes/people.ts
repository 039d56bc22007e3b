import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { InquiryDetailScreen } from '../../screens/inbox/InquiryDetailScreen';
import { InquiryFormScreen } from '../../screens/inbox/InquiryFormScreen';
import { RegistrationFormScreen } from '../../screens/registrations/RegistrationFormScreen';
import { UserDetailScreen } from '../../screens/users/UserDetailScreen';
import { UserFormScreen } from '../../screens/users/UserFormScreen';
import { VolunteerDetailScreen } from '../../screens/volunteers/VolunteerDetailScreen';
import { VolunteerFormScreen } from '../../screens/volunteers/VolunteerFormScreen';

export const peopleScreens = {
  AuditLog: AuditLogScreen,
  InquiryDetail: InquiryDetailScreen,
  InquiryForm: InquiryFormScreen,
  RegistrationForm: RegistrationFormScreen,
  UserDetail: UserDetailScreen,
  UserForm: UserFormScreen,
  VolunteerDetail: VolunteerDetailScreen,
  VolunteerForm: VolunteerFormScreen,
};
