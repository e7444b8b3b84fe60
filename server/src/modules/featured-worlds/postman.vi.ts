import {
  BOULEVARD_ANSWER_HASHES,
  POSTMAN_ROUTE,
  YEAR_ANSWER_HASHES,
  type WorldContent,
} from './postman-route.js';

export const POSTMAN_WORLD_VI: WorldContent = {
  id: 'c94e2d16-07ab-4f58-b3c9-71d5e8a26f04',
  locale: 'vi',
  title: 'Lá thư cuối của bác đưa thư',
  description:
    'Bốn mươi mốt năm đưa thư ở Quận 1, bác Sáu chỉ còn nợ đúng một lá. Thư dài sáu trang, không tem, không địa chỉ, mỗi trang chỉ hé ra nơi cần đến tiếp theo. Đầu gối bác đã về hưu, nên hôm nay bác nhờ bạn đi giùm.\n\nMột câu chuyện hư cấu trên những con đường có thật, từ chợ Bến Thành tới hàng cây trước Dinh. Nên đi ban ngày, không cần mua vé.',
  epilogue:
    'Dưới dòng cuối của bác còn mấy dòng mực tím.\n\n“Tui thấy lá thư này từ năm 1986, hồi khâu lại quai túi cho ông. Đọc hai lượt rồi nhét vô chỗ cũ. Chớ ông tưởng sao Chủ nhật đó tui dám hỏi cưới? Chờ ông phát thư chắc tui chờ tới giờ. Thôi về đi, cơm chín rồi. Lan.”\n\nLá thư đã tới tay người nhận từ bốn mươi năm trước. Chỉ có người đưa thư là không hay.',
  checkpoints: [
    {
      ...POSTMAN_ROUTE.market,
      title: 'Chiếc đồng hồ trên nóc chợ',
      story:
        'Trang đầu còn thoảng mùi hoa hồi.\n\n“Thưa cô, cô không biết tôi đâu. Sáng nào sáu giờ mười tôi cũng dựng xe đạp dưới chiếc đồng hồ này, và sáng nào cô cũng mua một bó huệ rồi trả giá. Lần nào cô cũng thắng. Bữa nay cô làm rớt một cành, tôi chở nó đi khắp quận, kẹp giữa xấp giấy báo tiền điện.\n\nMai tôi sẽ trả. Tôi sẽ tìm cô ở đầu đại lộ, chỗ tòa nhà màu kem có ngọn tháp.”',
      hint: 'Bốn cửa chính được gọi theo bốn hướng. Hỏi một cô bán hàng, hoặc xem trên bản đồ bạn đang đứng phía nào của chợ.',
      puzzle: {
        type: 'choice',
        prompt: 'Tháp đồng hồ nằm trên cửa nào của chợ?',
        options: ['Cửa Bắc', 'Cửa Đông', 'Cửa Nam', 'Cửa Tây'],
        correctIndex: 2,
      },
    },
    {
      ...POSTMAN_ROUTE.cityHall,
      title: 'Ngọn tháp bên quảng trường',
      story:
        'Trang thứ hai nhòe nước mưa.\n\n“Tôi chưa trả được cành huệ. Trời đổ mưa, mình đứng chung một mái hiên suốt hai mươi phút. Cô kể đại lộ này xưa là con kinh, nên hễ mưa lớn là nó nhớ nghề cũ. Tôi thuộc từng số nhà từ đây ra tới bờ sông, vậy mà nghĩ hoài chỉ nói được một tiếng: dạ.\n\nRồi cô che tờ báo lên đầu, chạy về phía Lê Lợi. Cổ cô quàng sợi thước dây, tay áo còn dính một hột kim sa.”',
      hint: 'Đứng quay lưng về trụ sở Ủy ban rồi tìm bảng tên đường. Tên có hai chữ, gõ không dấu cũng được.',
      puzzle: {
        type: 'text',
        prompt: 'Đại lộ chạy từ trụ sở Ủy ban ra bờ sông tên là gì?',
        answerHashes: BOULEVARD_ANSWER_HASHES,
      },
    },
    {
      ...POSTMAN_ROUTE.operaHouse,
      title: 'Hai pho tượng trước cửa',
      story:
        'Trang thứ ba vương mùi phấn hóa trang.\n\n“Thì ra cô may đồ cho nhà hát, và cô tên Lan. Chú gác cửa nói vậy, giá hai điếu thuốc. Tôi đã coi một vở tới năm lần, ở hàng ghế rẻ nhất. Ai chết ai sống tôi không rõ, chỉ biết tay áo hoàng hậu may khéo vô cùng.\n\nTối nào tôi cũng đợi chỗ hai bà tượng đá đội mái hiên, và tối nào cũng nói nhiều y như hai bả. Thôi, tôi làm theo cách duy nhất tôi rành. Tôi sẽ gửi thư.”',
      hint: 'Lùi ra phía quảng trường, nhìn lên đỉnh mái vòm, giữa hai pho tượng có cánh.',
      puzzle: {
        type: 'choice',
        prompt: 'Trên đỉnh mặt tiền Nhà hát có nhạc cụ gì?',
        options: ['Cái trống', 'Đàn lia', 'Đàn vĩ cầm'],
        correctIndex: 1,
      },
    },
    {
      ...POSTMAN_ROUTE.postOffice,
      title: 'Con tem chưa mua',
      story:
        'Trang thứ tư chừa một ô trống, vừa đúng chỗ con tem.\n\n“Ngày nghỉ, tôi đứng xếp hàng ngay trong bưu điện của mình, dưới mái vòm sắt. Tới quầy tôi mới thấy tính sai một nước. Nhà hát nằm trên tuyến của tôi. Thư sẽ được chia vô túi tôi, và đúng chín giờ rưỡi, chính tôi phải đưa tận tay cô.\n\nTôi hỏi mua một cái bao thư, nói là quên đem tiền, rồi băng qua đường ngồi nghĩ.”',
      hint: 'Nhìn quanh chiếc đồng hồ lớn trên lối vào. Trong hai năm đó, nhập năm muộn hơn.',
      puzzle: {
        type: 'text',
        prompt: 'Trên cửa Bưu điện có ghi hai năm. Tòa nhà xây xong năm nào?',
        answerHashes: YEAR_ANSWER_HASHES,
      },
    },
    {
      ...POSTMAN_ROUTE.cathedral,
      title: 'Người biết giữ bí mật',
      story:
        'Trang thứ năm ngắn ngủn.\n\n“Tôi không có đạo, nhưng Đức Mẹ ngoài quảng trường coi bộ kín tiếng, nên tôi đọc cho Mẹ nghe hết bốn trang. Tới trang thứ hai thì bồ câu bay sạch.\n\nQuay lại đã thấy cô đứng bên lề, tay ôm bó huệ, tay xách cái túi của tôi. Cô nói quai sắp đứt rồi, để cô khâu, Chủ nhật trả. Cô hẹn dưới hàng cây cao. Tôi nói: dạ. Chữ này tôi nói ngày càng giỏi.”',
      hint: 'Pho tượng đứng giữa vườn hoa trước nhà thờ. Hãy nhìn đôi tay.',
      puzzle: {
        type: 'choice',
        prompt: 'Tượng Đức Mẹ trước nhà thờ đang giữ gì trên tay?',
        options: ['Một em bé', 'Một cành huệ', 'Một cuốn sách', 'Quả địa cầu'],
        correctIndex: 3,
      },
    },
    {
      ...POSTMAN_ROUTE.park,
      title: 'Dưới hàng cây cao',
      story:
        'Trang cuối giấy còn mới, nét chữ đã hơi run.\n\n“Chủ nhật đó bà trả cái túi, rồi hỏi tôi tính cưới bà hay tính đi theo hoài. Tới giờ tôi vẫn không hiểu sao bà biết. Vậy là lá thư thành ra dư, nằm luôn trong lớp lót túi.\n\nBốn mươi năm, Chủ nhật nào mình cũng uống cà phê bệt dưới hàng cây này, mà tôi vẫn chưa nói được cho đàng hoàng. Lan à, may mà bữa đó trời mưa.”\n\nMặt sau còn có chữ. Nhưng trước hết, bạn chọn cho hai bác một gốc cây đã.',
      hint: 'Cây nào cũng được. Đứng trong công viên, ngước lên và chụp.',
      puzzle: {
        type: 'photo',
        prompt: 'Chụp gốc cây bạn muốn dành cho buổi cà phê Chủ nhật của hai bác.',
      },
    },
  ],
};
