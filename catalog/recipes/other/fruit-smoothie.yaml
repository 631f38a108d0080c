title: سموذي الفراولة والموز
aliases: [سموذي, سموثي, سموزي, سموذي الفواكه, Strawberry Banana Smoothie]
about: كثافته من الفاكهة المجمدة، فلا يحتاج إلى ثلج يخفف طعمه.
course: drink
labels: [kids]
serves: 2
minutes: {prep: 5}
equipment: [خلاط]
picture: cold-drink pink
steps:
- do: نضع الحليب والزبادي في الخلاط أولًا ليدور بسهولة.
  add: [milk 180 ml or oat-milk or orange-juice, yogurt 120 g or coconut-yogurt or soy-yogurt]
- do: نضيف الموز والفراولة ونخلط على سرعة عالية.
  add: [banana 1 (ناضجة), strawberry 200 g or mango (قطع مجمدة)]
  skill: [blend]
  cue: يصير ناعمًا كثيفًا بلا قطع.
- do: نذوقه ونحلّيه بالعسل، ونقدّمه فورًا. لا يُعطى العسل لطفل دون السنة.
  add: [honey 1 tbsp optional]
