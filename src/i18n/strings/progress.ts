import { defineStrings } from '../defineStrings';

export const progress = defineStrings({
  vi: {
    signsLearned: 'biển đã thuộc',
    levelsCleared: 'màn đã qua',
    accuracy: 'trả lời đúng',
    groupsTitle: 'Biển đã thuộc',
    chartTitle: 'Trả lời đúng trong 14 ngày',
    emptyChartTitle: 'Chưa có câu trả lời nào',
    emptyChartMessage: 'Trả lời câu hỏi khi lái hoặc khi ôn, biểu đồ sẽ hiện ở đây.',
    settings: 'Cài đặt',
    voice: 'Giọng chỉ đường',
    voiceRate: 'Tốc độ đọc',
    playSample: 'Nghe thử',
    installVoice: 'Cài giọng tiếng Việt',
    haptics: 'Rung khi phạm lỗi',
    language: 'Ngôn ngữ',
    languageOption: { device: 'Theo máy', vi: 'Tiếng Việt', en: 'English' },
    reset: 'Xoá toàn bộ tiến độ',
    resetStep: {
      first: {
        title: 'Xoá toàn bộ tiến độ?',
        message: 'Màn đã qua, biển đã thuộc, lịch ôn, kỷ lục, lỗi sai và ảnh chụp đều sẽ bị xoá.',
        confirm: 'Tiếp tục',
      },
      final: {
        title: 'Bạn chắc chắn chứ?',
        message: 'Không khôi phục được. Bạn sẽ bắt đầu lại từ màn 1.',
        confirm: 'Xoá vĩnh viễn',
      },
    },
  },
  en: {
    signsLearned: 'signs learned',
    levelsCleared: 'levels cleared',
    accuracy: 'correct',
    groupsTitle: 'Signs learned',
    chartTitle: 'Accuracy over 14 days',
    emptyChartTitle: 'No answers yet',
    emptyChartMessage: 'Answer questions while driving or reviewing, and your chart appears here.',
    settings: 'Settings',
    voice: 'Voice directions',
    voiceRate: 'Voice speed',
    playSample: 'Listen',
    installVoice: 'Install a Vietnamese voice',
    haptics: 'Haptics on violations',
    language: 'Language',
    languageOption: { device: 'Automatic', vi: 'Tiếng Việt', en: 'English' },
    reset: 'Reset all progress',
    resetStep: {
      first: {
        title: 'Reset all progress?',
        message:
          'Your levels, learned signs, review schedule, best distance, mistakes and snapshots will be deleted.',
        confirm: 'Continue',
      },
      final: {
        title: 'Are you sure?',
        message: 'This cannot be undone. You will start again from level 1.',
        confirm: 'Delete everything',
      },
    },
  },
});
