title: باچة عراقية
aliases: [باجة, باجه وكيبايات, Iraqi Pacha]
about: رأس وكوارع وأكياس كرشة محشوة تسمى الكيبايات، تفتح محلاتها في بغداد قبل الفجر.
course: main
serves: 8
minutes: {prep: 90, cook: 255}
picture: fatteh cream
steps:
- do: نفرك الرأس والكوارع والكرشة بالخل ونغسلها جيدًا، ثم نغليها 15 دقيقة ونرمي ماءها.
  add: [sheep-head 1 (منظف), trotters 4, tripe 700 g, vinegar 0.5 cup]
  timer: 15
  cue: تطفو رغوة كثيفة.
- do: نغمر الرأس والكوارع بماء جديد مع البصل والثوم واللومي والهيل، ونغطيها على نار هادئة 90 دقيقة.
  add: [onion 2, garlic 8, dried-lime 3, cardamom 8]
  timer: 90
  skill: [skim, simmer]
  cue: يبدأ اللحم يلين.
- do: نخلط الأرز المغسول باللحم والبهارات والملح.
  add: [short-grain-rice 1.5 cup, lamb 250 g (مقطع ناعمًا), mixed-spice 1 tbsp, salt 1.5 tsp]
- do: نقص الكرشة مربعات ونخيطها أكياسًا، ونملؤها إلى نصفها ثم نخيط فتحتها.
  add: [twine]
  skill: [stuff-casing]
- do: نضيف الأكياس والملح إلى القدر ونكمل الطبخ 150 دقيقة، ونزيد ماء مغليًا كلما نقص.
  add: [salt 3 tsp]
  timer: 150
  cue: تلين الكرشة وينفصل اللحم عن العظم.
- do: نسقي الخبز بالمرق، ونضع فوقه اللحم والأكياس بعد نزع خيوطها، ونعصر الليمون.
  add: [tannour-bread 4 optional, lemon 2]
