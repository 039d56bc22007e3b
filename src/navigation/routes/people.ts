import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { InquiryDetailScreen } from '../../screens/inbox/InquiryDetailScreen';
import { InquiryFormScreen } from '../../screens/inbox/InquiryFormScreen';
import { RegistrationFormScreen } from '../../screens/registrations/RegistrationFormScreen';
import { RegistrationsScreen } from '../../screens/registrations/RegistrationsScreen';
import { UserDetailScreen } from '../../screens/users/UserDetailScreen';
import { UserFormScreen } from '../../screens/users/UserFormScreen';
import { UsersScreen } from '../../screens/users/UsersScreen';
import { VolunteerDetailScreen } from '../../screens/volunteers/VolunteerDetailScreen';
import { VolunteerFormScreen } from '../../screens/volunteers/VolunteerFormScreen';
import { VolunteersScreen } from '../../screens/volunteers/VolunteersScreen';

export const peopleModules = {
  Inbox: InboxScreen,
  Registrations: RegistrationsScreen,
  Users: UsersScreen,
  Volunteers: VolunteersScreen,
};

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
