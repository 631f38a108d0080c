title: نهاري دلهي
aliases: [نهاري, نيهاري, Delhi Nihari]
about: موزات تُطهى ساعات في مرق ثخين، واسمها من النهار لأنها كانت تؤكل بعد الفجر.
course: main
serves: 6
minutes: {prep: 20, cook: 260}
picture: stew brown
steps:
- do: نحمّر البصل في السمن 10 دقائق.
  add: [onion 2 (شرائح), ghee 6 tbsp or vegetable-oil]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا غامقًا.
- do: نضيف اللحم والعظام ومعجون الزنجبيل والثوم والبهارات والملح، ونقلّب 10 دقائق.
  add: [beef-shank 1.2 kg (قطع كبيرة), bones 500 g (بالنخاع), ginger-garlic-paste 2 tbsp, fennel-seed 1.5 tbsp (مطحونة), ground-ginger 2 tsp, kashmiri-chili 1 tbsp, garam-masala 1 tbsp, mace 0.5 tsp, salt 3 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمّر اللحم وتفوح البهارات.
- do: نصب الماء ونغليه، ثم نحكم الغطاء على أهدأ نار 220 دقيقة.
  add: [water 2 l]
  timer: 220
  skill: [braise]
  cue: يتفكك اللحم بضغطة ملعقة.
- do: نرفع العظام ونذيب الدقيق في الماء البارد، ونصبه مع التحريك ونطهو 15 دقيقة.
  add: [whole-wheat-flour 60 g or chickpea-flour, water 1 cup]
  timer: 15
  skill: [thicken]
  cue: يغطي المرق ظهر الملعقة.
- do: نقدمه وعليه الزنجبيل والفلفل الأخضر مع الليمون.
  add: [ginger 25 g (أعواد رفيعة), green-chili 2 optional, lemon 1 optional]
