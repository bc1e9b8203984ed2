import { defineStrings } from '../defineStrings';

export const about = defineStrings({
  vi: {
    title: 'Giới thiệu',
    version: 'Phiên bản {{version}}',
    privacyTitle: 'Quyền riêng tư',
    noDataTitle: 'Không thu thập dữ liệu',
    noDataDescription: 'Không tài khoản, không kết nối mạng. Tiến độ và ảnh chụp được lưu trên máy của bạn.',
    sourcesTitle: 'Nguồn nội dung',
    source: {
      signs: { title: 'QCVN 41:2024/BGTVT', description: 'Mã, tên và ý nghĩa của biển báo.' },
      law: { title: 'Luật 36/2024/QH15', description: 'Quy tắc giao thông và điểm giấy phép.' },
      fines: {
        title: 'Nghị định 168/2024/NĐ-CP',
        description: 'Mức phạt và trừ điểm cho ô tô, theo bản sửa đổi bởi Nghị định 238/2026/NĐ-CP.',
      },
      railway: { title: 'Nghị định 81/2026/NĐ-CP', description: 'Mức phạt tại nơi giao nhau với đường sắt.' },
      speed: { title: 'Thông tư 38/2024/TT-BGTVT', description: 'Tốc độ và khoảng cách an toàn.' },
    },
    dataDateTitle: 'Dữ liệu pháp luật tính đến {{date}}',
    dataDateDescription:
      'Quy định có thể đã thay đổi sau ngày này. Văn bản chính thức có tại vanban.chinhphu.vn.',
    authorshipTitle: 'Lời giải thích do mô hình AI viết',
    authorshipDescription: 'Dựa trên các văn bản trên, chưa được luật sư thẩm định.',
    licencesTitle: 'Mã nguồn mở',
    licencesDescription:
      'Các thư viện và phông chữ làm nên Vững\u00A0Lái, kèm giấy phép nguyên văn tiếng Anh.',
  },
  en: {
    title: 'About',
    version: 'Version {{version}}',
    privacyTitle: 'Privacy',
    noDataTitle: 'No data is collected',
    noDataDescription:
      'No account and no network traffic. Your progress and snapshots are stored on your phone.',
    sourcesTitle: 'Sources',
    source: {
      signs: { title: 'QCVN 41:2024/BGTVT', description: 'Sign codes, names and meanings.' },
      law: { title: 'Law 36/2024/QH15', description: 'Rules of the road and licence points.' },
      fines: {
        title: 'Decree 168/2024/NĐ-CP',
        description: 'Fines and points for cars, as amended by Decree 238/2026/NĐ-CP.',
      },
      railway: { title: 'Decree 81/2026/NĐ-CP', description: 'Fines at railway crossings.' },
      speed: { title: 'Circular 38/2024/TT-BGTVT', description: 'Speed limits and following distance.' },
    },
    dataDateTitle: 'Legal data as of {{date}}',
    dataDateDescription: 'The rules may have changed since. The official texts are at vanban.chinhphu.vn.',
    authorshipTitle: 'Explanations are model-written',
    authorshipDescription: 'An AI model wrote them from these texts. No lawyer has reviewed them.',
    licencesTitle: 'Open source',
    licencesDescription: 'The libraries and fonts that Vững\u00A0Lái is made with, and their licences.',
  },
});
