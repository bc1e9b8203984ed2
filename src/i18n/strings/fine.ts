import { defineStrings } from '../defineStrings';

export const fine = defineStrings({
  vi: {
    reminderOnly: 'Nhắc nhở, không phạt tiền',
    pointsDeducted: 'Trừ {{count}} điểm giấy phép lái xe',
    noPointsDeducted: 'Không trừ điểm',
    licenceSuspended: 'Tước giấy phép lái xe {{minMonths}}–{{maxMonths}} tháng',
    interpreted: 'Nghị định không nêu đích danh hành vi này; đây là điều khoản sát nhất.',
  },
  en: {
    reminderOnly: 'Reminder, no fine',
    pointsDeducted: '{{count}} licence points deducted',
    noPointsDeducted: 'No points deducted',
    licenceSuspended: 'Licence suspended for {{minMonths}}–{{maxMonths}} months',
    interpreted: 'The decree does not name this conduct; this is the closest provision.',
  },
});
