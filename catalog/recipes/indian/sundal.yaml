title: سوندال الحمص
aliases: [حمص بجوز الهند, Chickpea Sundal]
about: حمص دافئ بجوز الهند يُباع على شاطئ تشيناي في أقماع من الورق.
course: salad
serves: 4
minutes: {prep: 10, cook: 6}
picture: beans golden
steps:
- do: نفرقع بذور الخردل في زيت جوز الهند مع الفلفل المجفف وورق الكاري دقيقة.
  add: [mustard-seed 1 tsp, coconut-oil 1 tbsp, dried-chili 2, curry-leaf 10]
  timer: 1
  skill: [tasha]
  cue: يقرمش الورق.
- do: نضيف الحمص والملح ونقلّب 4 دقائق.
  add: [cooked-chickpea 480 g (مصفى), salt 0.5 tsp]
  timer: 4
  cue: يسخن ويجف سطحه.
- do: نرفعه عن النار ونخلطه بجوز الهند والمانجو الأخضر.
  add: [coconut 50 g (مبشور), green-mango 60 g or lemon-juice 1 tbsp (مفروم)]
