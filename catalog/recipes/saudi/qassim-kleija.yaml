title: كليجا القصيم
aliases: [كليجا, كليجة سعودية, Saudi Kleija]
about: أقراص منقوشة مجوفة يُبطَّن داخلها بالدبس واللومي، ولها في بريدة مهرجان سنوي.
course: sweet
labels: [classic]
serves: 12
minutes: {prep: 70, cook: 30, wait: 60}
equipment: [فرن, قالب كليجا]
picture: biscuits brown disc
steps:
- do: نذيب السكر في الحليب ونضيف الخميرة والبيض والزيت والسمن، ثم نعجن معها الدقيق بنوعيه والهيل.
  group: للعجين
  add: [sugar 120 g, milk 200 ml or water (دافئ), yeast 2 tsp, egg 1, vegetable-oil 80 ml, ghee 60 g or coconut-oil, whole-wheat-flour 350 g, flour 250 g, ground-cardamom 1 tsp]
  skill: [knead]
- do: نغطي العجينة ساعة.
  wait: 60
  skill: [proof]
- do: نخلط السكر والدبس والبهارات واللومي حتى تصير كالرمل الرطب.
  group: للحشوة
  add: [sugar 150 g, date-molasses 3 tbsp, cinnamon 1 tbsp, ground-ginger 1 tsp, ground-cardamom 2 tsp, ground-dried-lime 2 tsp]
- do: نجوّف كرات بحجم البيضة ونحشوها ونغلقها جيدًا، ثم نضغطها برفق على القالب لتنطبع النقشة دون أن تتشقق.
  skill: [stuff, mould-pastry]
- do: ندهنها بالبيض ونخبزها في فرن مسخَّن إلى 220 درجة 12 دقيقة لكل صينية.
  add: [egg 1 (مخفوق)]
  timer: 12
  skill: [bake]
  cue: تنتفخ وتصير بنية ذهبية.
