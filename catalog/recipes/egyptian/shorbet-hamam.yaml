title: شوربة حمام
aliases: [مرقة حمام, Egyptian Pigeon Broth]
about: مرق مركّز بالفلفل الأسود، تقدّمه مطاعم الحمام في خان الخليلي في أكواب.
course: soup
serves: 4
minutes: {prep: 10, cook: 70}
picture: soup golden
steps:
- do: نقلّب الحمام في السمن مع المستكة 6 دقائق.
  add: [pigeon 2 (أنصاف), ghee 1 tbsp or vegetable-oil, mastic 2]
  timer: 6
  skill: [brown]
  cue: يصفرّ الجلد.
- do: نضيف الماء ونزيل الرغوة، ثم البصل والهيل والملح، ونتركه مغطى على نار هادئة 60 دقيقة.
  add: [water 1.5 l, onion 1 (أنصاف), cardamom 4, salt 1.5 tsp]
  timer: 60
  skill: [skim, simmer]
  cue: ينفصل عن العظم.
- do: نصفي المرق ونتبّله بالفلفل الأسود وعصير الليمون، ونقدّم الحمام بجانبه.
  add: [black-pepper 0.75 tsp, lemon-juice 2 tbsp]
