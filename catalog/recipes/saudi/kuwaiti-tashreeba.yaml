title: تشريبة كويتية
aliases: [تشريبة, تشريبة لحم, Kuwaiti Tashreeba]
about: خبز تنور مشرّب بمرق اللحم والقرع، لا يغيب عن فطور رمضان في الكويت.
course: main
labels: [ramadan]
serves: 6
minutes: {prep: 20, cook: 120}
picture: fatteh red
steps:
- do: نسلق اللحم في الماء مع الهيل والقرفة ونرفع الرغوة، ثم نغطيه على نار هادئة 70 دقيقة.
  add: [bone-in-lamb 1 kg, water 2.25 l, cardamom 4, cinnamon-stick 1]
  timer: 70
  skill: [boil, skim]
  cue: يطرى اللحم.
- do: نشوّح البصل والثوم في الزيت مع البهارات 8 دقائق.
  add: [onion 2 (مفروم), garlic 4, vegetable-oil 3 tbsp, gulf-spice 1 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف اللحم ومرقه والطماطم ومعجونها والبطاطس والقرع واللومي والملح، ونطهو تحت الغطاء 40 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 3 tbsp, potato 2 (أرباع), bottle-gourd 500 g (قطع كبيرة), dried-lime 3, salt 1 tbsp]
  timer: 40
  skill: [stew]
  cue: تلين الخضار.
- do: نقطع الخبز ونغمره بالمرق، ونضع فوقه اللحم والخضار.
  add: [tannour-bread 3]
  skill: [layer]
