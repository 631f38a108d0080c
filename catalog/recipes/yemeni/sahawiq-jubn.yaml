title: سحاوق جبن
aliases: [سحاوق بالجبن, زحاوق جبن, Cheese Sahawiq]
about: سحاوق يُسحق معه جبن تعز المدخن، ويُقدَّم مع السمك والملوح في المخبازة.
course: sauce
labels: [classic, ramadan]
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: dip pink
steps:
- do: نخلط الطماطم والثوم والفلفل الحار والكزبرة الخضراء في الخلاط نبضات قصيرة.
  add: [tomato 3, garlic 1, green-chili 2, cilantro 0.25]
  skill: [blend]
- do: نضيف الجبن والزعتر ونخلط حتى يثخن وتبقى فيه حبيبات.
  add: [taizzi-cheese 150 g or feta, dried-thyme 0.5 tsp]
  skill: [blend]
