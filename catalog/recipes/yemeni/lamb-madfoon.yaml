title: مدفون اللحم
aliases: [مدفون, مدفون حضرمي, Lamb Madfoon]
about: لحم متبّل يُغلق عليه مع البطاطس ويُدفن تحت الجمر، فينضج في عصارته بلا ماء.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 30, cook: 200, wait: 180}
equipment: [فرن, قدر فرن]
picture: rice-platter brown
steps:
- do: نخلط اللحم بالبصل والثوم ومعجون الطماطم والبهارات والملح والزيت، ونتركه في الثلاجة 3 ساعات.
  group: للحم
  add: [bone-in-lamb 1.6 kg, onion 2 (شرائح), garlic 6, tomato-paste 2 tbsp, hawaij 2 tbsp, paprika 2 tsp, salt 1 tbsp, vegetable-oil 3 tbsp]
  wait: 180
  skill: [marinate]
- do: نلفه مع البطاطس والفلفل الحار بورق الزبدة ثم بورق الألمنيوم لفًا محكمًا، ونطهوه في قدر مغطى في فرن مسخّن مسبقًا على 170 درجة 3 ساعات.
  add: [potato 3 (أنصاف), green-chili 2, baking-paper 2, foil 3]
  timer: 180
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم.
- do: نصفي العصارة في قدر ونضيف الماء والهيل والملح والأرز المغسول، وحين يغلي نغطيه على نار هادئة 20 دقيقة.
  group: للأرز
  add: [water 900 ml, cardamom 5, salt 2 tsp, basmati-rice 650 g]
  timer: 20
  skill: [absorb-rice]
  cue: يتشرب الأرز السائل.
- do: نغرف الأرز ونقلب فوقه اللحم والبطاطس.
