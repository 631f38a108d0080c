title: حنيني
aliases: [حنيني القصيم, حنيني بالتمر, Hanini]
about: تمر يُفرم مع أقراص البر ويُسخَّن بالزبدة، فطور الشتاء في القصيم.
course: sweet
labels: [classic]
serves: 6
minutes: {prep: 20, cook: 10}
equipment: [مفرمة]
picture: porridge brown
steps:
- do: نقطع الخبز ونفرمه مع التمر حتى يمتزجا.
  add: [whole-wheat-bread 350 g (أقراص بر طرية), date 500 g (منزوع النوى)]
  skill: [blend]
- do: نذيب الزبدة ونقلب فيها الخليط على نار هادئة 10 دقائق.
  add: [butter 100 g or vegan-butter]
  timer: 10
  skill: [melt]
  cue: يلين ويلمع.
- do: نضيف الهيل والفلفل الأسود، ونقدمه ساخنًا ونعصر عليه الليمون.
  add: [ground-cardamom 1 tsp, black-pepper pinch, lemon 0.5]
