title: ماسالا دوسا
aliases: [دوسا, دوسة بالبطاطس, Masala Dosa]
about: رقاقة مقرمشة من خليط أرز وعدس مخمّر، تُطوى على بطاطس صفراء.
course: breakfast
serves: 5
minutes: {prep: 40, cook: 60, wait: 900}
equipment: [خلاط, صاج]
picture: wrap golden
steps:
- do: نغسل الأرز والعدس وننقعهما مع الحلبة 5 ساعات ثم نصفيها.
  group: للخليط
  add: [short-grain-rice 300 g, urad-dal 100 g, fenugreek-seed 0.5 tsp]
  wait: 300
  skill: [soak]
- do: نطحنها بالماء البارد حتى تنعم، ونضيف الملح ونغطيها في مكان دافئ 10 ساعات.
  add: [water 420 ml, salt 1 tsp]
  wait: 600
  skill: [blend, ferment]
  cue: يرتفع الخليط وتصير رائحته حامضة لطيفة.
- do: نسلق البطاطس 25 دقيقة ونقشرها ونفتتها.
  group: للحشوة
  add: [potato 600 g]
  timer: 25
  skill: [boil]
  cue: تلين تمامًا.
- do: نفرقع بذور الخردل في الزيت، ونشوّح البصل والفلفل الأخضر وورق الكاري، ثم نضيف الكركم والبطاطس والملح ورشة ماء، ويستغرق ذلك كله 10 دقائق.
  add: [mustard-seed 1 tsp, vegetable-oil 2 tbsp, onion 2 (شرائح), green-chili 2, curry-leaf 10, turmeric 0.5 tsp, salt 1 tsp]
  timer: 10
  skill: [saute]
  cue: تصير الحشوة لينة متماسكة.
- do: نمسح الصاج الساخن بفوطة مبللة، ونصب مغرفة ونفردها حلزونيًا من الوسط. نقطّر الزيت ونطهوها على نار متوسطة 3 دقائق.
  add: [vegetable-oil 4 tbsp]
  timer: 3
  skill: [thin-batter]
  cue: يحمرّ أسفلها ويجف وجهها، فالقرص ناضج من الداخل.
- do: نضع الحشوة في وسطها ونطويها ونقدمها فورًا.
