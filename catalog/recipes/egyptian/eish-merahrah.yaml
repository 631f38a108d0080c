title: عيش مرحرح
aliases: [خبز فلاحي بالذرة والحلبة, Eish Merahrah]
about: خبز الدلتا الواسع الرقيق من الذرة والحلبة، يُرحرح على المطرحة.
course: bread
serves: 8
minutes: {prep: 40, cook: 30, wait: 90}
equipment: [فرن, حجر خبز]
picture: flatbread yellow
steps:
- do: نصب الماء المغلي على دقيق الذرة والحلبة، ونقلّبه ونتركه يفتر.
  add: [water 300 ml, cornmeal 300 g (ناعم), fenugreek 1 tsp]
- do: نضيف الدقيق والخميرة والملح والماء الدافئ ونعجن، ثم نخمّره 90 دقيقة.
  add: [flour 250 g, yeast 1.5 tsp, salt 1.5 tsp, water 170 ml]
  wait: 90
  skill: [knead, proof]
- do: نقسمه كرات، ونربّت كل كرة على لوح مرشوش بالنخالة ونديرها حتى تتسع وترق.
  add: [bran 0.75 cup]
  skill: [shape-dough]
- do: نزلقها على حجر محمّى مع الفرن على 260 درجة ونخبزها 4 دقائق.
  timer: 4
  skill: [bake]
  cue: تجف أطرافها ويتبقع وجهها.
