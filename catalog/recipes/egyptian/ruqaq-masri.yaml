title: رقاق فلاحي
aliases: [رقاق ناشف, رقاق العيد, Egyptian Roqaq]
about: أقراص شفافة يابسة تُخبز قبل عيد الأضحى وتُخزّن لصواني اللحم.
course: bread
serves: 8
minutes: {prep: 60, cook: 50, wait: 60}
equipment: [فرن, نشابة رفيعة]
picture: flatbread cream
steps:
- do: نعجن الدقيق والملح بالماء حتى يصير العجين أملس مرنًا.
  add: [flour 500 g, salt 1 tsp, water 290 ml]
  skill: [knead]
- do: نقسمه كرات بحجم الجوزة، ونريحها مغطاة ساعة.
  wait: 60
- do: نفرد كل كرة على النشا، ثم نمطها على ظهر اليدين حتى تشف، دون أن يتجاوز القرص عرض الصينية.
  add: [cornstarch 60 g]
  skill: [roll-dough, stretch-dough]
- do: نخبز كل قرص على ظهر صينية محمّاة مع الفرن على 230 درجة دقيقتين.
  timer: 2
  skill: [bake]
  cue: يجف وتظهر فقاعات شقراء.
- do: نتركها على شبكة حتى تبرد وتيبس، ثم نرصّها في مكان جاف.
