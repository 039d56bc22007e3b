export * as icons from './icons';
export { ActionSheet } from './ActionSheet';
export { Avatar } from './Avatar';
export { Badge, CountBadge } from './Badge';
export { Button } from './Button';
export { Card, RowGroup } from './Card';
export { Chip, ChoiceChips } from './Chip';
export { useConfirm } from './ConfirmProvider';
export { ContactButtons, useContactActions } from './ContactButtons';
export { DataTable, type TableColumns } from './data/DataTable';
export { QueryList } from './data/QueryList';
export { getVisibleData } from './data/QueryState';
export { QueryScrollView, QueryView } from './data/QueryView';
export { DetailRow } from './DetailRow';
export { FilterBar, FilterChip } from './FilterChip';
export { DateField, DateInput, TimeField } from './form/DateField';
export { EnumField } from './form/EnumField';
export { Field, FieldRow, type FieldProps } from './form/Field';
export { FormBody, FormLayout } from './form/FormLayout';
export { ChipsField, SelectButton, SelectField } from './form/SelectField';
export { Switch, SwitchField } from './form/SwitchField';
export { Input, TextField } from './form/TextField';
export { useZodForm } from './form/useZodForm';
export { Icon, IconTile, type IconComponent } from './Icon';
export { IconButton } from './IconButton';
export {
  BottomBar,
  Column,
  Row,
  ScrollContent,
  useColumnCount,
} from './layout';
export { ActionRow, ListRow } from './ListRow';
export { Logo } from './Logo';
export { Note, Notice } from './Notice';
export { OptionSheet } from './OptionSheet';
export { ProgressBar } from './ProgressBar';
export { ReasonSheet } from './ReasonSheet';
export { formatPeriod, PeriodChip } from './PeriodChip';
export { Screen, type TabScreenProps } from './Screen';
export { SearchField } from './SearchField';
export { ListSectionHeader, SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { SelectionButtons } from './SelectionButtons';
export { Sheet } from './Sheet';
export { StateMessage } from './StateMessage';
export { Tabs } from './Tabs';
export { Text } from './Text';
export { runAction, showErrorToast, showToast } from './toast';
export { Touchable } from './Touchable';
