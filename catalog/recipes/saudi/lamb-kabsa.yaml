title: كبسة لحم
aliases: [كبسة اللحم, كبسة سعودية, Lamb Kabsa]
about: "غداء البيت السعودي: أرز يُطبخ في مرق اللحم مع الطماطم واللومي في قدر واحد."
course: main
labels: [classic, eid, guests]
serves: 6
minutes: {prep: 20, cook: 130, wait: 20}
picture: rice-platter orange
steps:
- do: نحمّر اللحم والبصل في الزيت على نار عالية 12 دقيقة.
  add: [bone-in-lamb 1.3 kg, onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 12
  skill: [brown]
  cue: يتحمر اللحم ويصير البصل ذهبيًا.
- do: نضيف الثوم والطماطم ومعجونها والبهارات واللومي ونقلب 6 دقائق.
  add: [garlic 4, tomato 3 (مبشورة), tomato-paste 2 tbsp, kabsa-spice 1.5 tbsp, cardamom 6, cinnamon-stick 1, bay-leaf 2, dried-lime 2 (مثقوب)]
  timer: 6
  skill: [reduce]
  cue: تتسبك الطماطم.
- do: نضيف الماء والملح، ونغطي ونطهو على نار هادئة 85 دقيقة.
  add: [water 1.6 l (ساخن), salt 1 tbsp]
  timer: 85
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نغسل الأرز وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 700 g]
  wait: 20
  skill: [soak]
- do: نضيف الأرز والجزر والفلفل الحار بحيث يعلوها المرق بعقلة إصبع، ونغلي مكشوفًا 5 دقائق.
  add: [carrot 1 (مبشور), green-chili 2]
  timer: 5
  skill: [boil]
  cue: ينزل المرق إلى مستوى الأرز.
- do: نغطي ونطهو على أهدأ نار 20 دقيقة، ثم نغرف وننثر الزبيب.
  add: [raisin 40 g optional]
  timer: 20
  skill: [absorb-rice]
  cue: تنضج الحبات وتتفلفل.
