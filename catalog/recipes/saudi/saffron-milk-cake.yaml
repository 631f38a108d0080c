title: كيكة الزعفران بالحليب
aliases: [كيكة الحليب بالزعفران, كيكة الزعفران, ميلك كيك زعفران, سافرون كيك, Saffron Milk Cake]
about: حلى مقاهي الخليج، إسفنجة باردة تشرب حليبًا أصفر معطّرًا ويُصبّ باقيه حولها في الطبق.
course: sweet
labels: [ramadan, guests]
serves: 12
minutes: {prep: 30, cook: 29, wait: 380}
equipment: [فرن, مضرب كهربائي, صينية عميقة 20 في 30 سم]
picture: cake yellow square
steps:
- do: نفتّت الزعفران في الحليب مع الهيل، وندفئه على نار هادئة 4 دقائق.
  group: للتشريب
  add: [saffron 0.5 tsp, milk 400 ml, ground-cardamom 0.5 tsp]
  timer: 4
  skill: [infuse]
  cue: يصفرّ ويظهر بخاره دون غليان.
- do: نطفئ النار ونمزج معه الحليب المبخر والحليب المكثف، ونحفظه في الثلاجة.
  add: [evaporated-milk 340 ml, condensed-milk 250 g]
- do: نضرب البيض والسكر والفانيليا بالمضرب على سرعة عالية.
  group: للكيكة
  add: [egg 5 (بحرارة الغرفة), sugar 130 g, vanilla 1 tsp]
  skill: [whisk]
  cue: يصير رغوة فاتحة يبقى أثر المضرب على سطحها.
- do: ننخل فوقه الدقيق والبيكنج باودر والملح على دفعتين، ونطويها من الأسفل إلى الأعلى.
  add: [flour 160 g, baking-powder 1.5 tsp, salt pinch]
  skill: [fold]
- do: ندهن قاع الصينية وحده بالزيت ونسكب الخليط، ونخبزه في فرن مسخّن على 175 درجة 25 دقيقة.
  add: [vegetable-oil 1 tsp]
  timer: 25
  skill: [bake]
  cue: يصير الوجه ذهبيًا ويخرج العود جافًا.
- do: نترك الكيكة تفتر 20 دقيقة، ثم نثقبها ثقوبًا متقاربة ونسقيها على مهل بثلثي حليب الزعفران.
  wait: 20
- do: نغطيها ونضعها مع باقي التشريبة في الثلاجة 6 ساعات.
  wait: 360
- do: نخفق الكريمة مع السكر البودرة ونفردها عليها، وننثر الفستق. نقدّم كل قطعة وحولها شيء من التشريبة.
  group: للوجه
  add: [whipping-cream 250 ml (باردة), powdered-sugar 1 tbsp, pistachio 25 g optional (مجروش)]
  skill: [whip-cream]
