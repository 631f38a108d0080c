title: حلى الكورن فليكس
aliases: [حلا الكورن فليكس, حلا كورن فلكس, كورن فليكس بالشوكولاتة, Chocolate Cornflake Clusters]
about: أكوام مقرمشة تُقدَّم مع القهوة، ويشكّلها الصغار بعد أن يتولى الكبار التذويب. لا يُعطى العسل لطفل دون السنة.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 12, cook: 4, wait: 45}
picture: sweet-bites dark dome
steps:
- do: نذيب الشوكولاتة مع الزبدة والعسل في وعاء فوق ماء ساخن على نار هادئة 4 دقائق.
  add: [dark-chocolate 180 g or milk-chocolate, butter 60 g or coconut-oil 45 g, honey 2 tbsp]
  timer: 4
  skill: [melt]
  cue: يصير المزيج أملس لامعًا.
- do: نرفع الوعاء ونقلّب فيه الكورن فليكس برفق حتى يتغطى كله.
  add: [cornflake 120 g]
- do: نكوّمه بالملعقة في قوالب ورقية وننثر عليه الفستق، ونضعه في الثلاجة 45 دقيقة.
  add: [paper-case 16, pistachio 20 g optional (مجروش)]
  wait: 45
  skill: [set]
