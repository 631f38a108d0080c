title: ميلك شيك شوكولاتة
aliases: [ميلك شيك الشوكولاتة, ميلك شيك بالشوكولاتة, ميلك شيك شوكولا, ميلك شيك شيكولاتة, مخفوق الشوكولاتة, Chocolate Milkshake]
about: مشروب بارد كثيف، يُذاب فيه الكاكاو بالماء الساخن أولًا فيقوى طعمه ولا يتكتل.
course: drink
labels: [kids]
serves: 2
minutes: {prep: 5, wait: 10}
equipment: [خلاط]
picture: cold-drink brown
steps:
- do: نحرّك الكاكاو والسكر مع الماء الساخن في كوب حتى نحصل على معجون أملس.
  add: [cocoa 2 tbsp, sugar 2 tsp, water 2 tbsp (ساخن)]
- do: نتركه يبرد في الثلاجة 10 دقائق، ونبرّد معه كؤوس التقديم.
  wait: 10
- do: نضع الحليب في الخلاط، ثم معجون الكاكاو وصلصة الشوكولاتة والآيس كريم، ونخلط نحو 20 ثانية.
  add: [milk 220 ml (بارد جدًا), chocolate-sauce 2 tbsp optional, ice-cream 250 g (بالفانيليا أو بالشوكولاتة)]
  skill: [blend]
  cue: يتوحد لونه ويبقى كثيفًا ينسكب ببطء.
- do: نصبه في الكؤوس الباردة، ونبشر فوقه الشوكولاتة الداكنة ونقدّمه فورًا.
  add: [dark-chocolate 10 g optional]
