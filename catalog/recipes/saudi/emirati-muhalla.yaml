title: خبز محلى
aliases: [محلى, محلا, Muhalla]
about: رقائق حلوة بالتمر والهيل، تُفرد على الطوبي، وهو الصاج في الإمارات.
course: bread
serves: 4
minutes: {prep: 15, cook: 20, wait: 60}
equipment: [صاج]
picture: pancakes golden disc
steps:
- do: نخلط التمر بالماء الدافئ في الخلاط ونصفيه.
  add: [date 100 g (منزوع النوى), water 450 ml]
  skill: [blend]
- do: نخفق فيه الدقيق والبيض والهيل والملح، ونتركه ساعة.
  add: [flour 220 g, egg 1, ground-cardamom 0.5 tsp, salt 0.25 tsp]
  wait: 60
  skill: [mix-batter]
- do: نصب مغرفة على صاج مدهون بالسمن ونفردها فورًا رقيقة جدًا، ونخبزها دقيقتين.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 2
  skill: [thin-batter]
  cue: تتحمر أطرافها وتنفصل.
- do: نطويها ونقدمها بالعسل.
  add: [honey 3 tbsp optional]
