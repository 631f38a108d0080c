title: تمرية
aliases: [تمرية بالبسكويت, كرات التمر, Tamriya]
about: حلى القهوة الأسرع في البيوت السعودية، من التمر والبسكويت المكسر.
course: sweet
labels: [classic]
serves: 8
minutes: {prep: 20, cook: 6, wait: 30}
picture: sweet-bites brown ball
steps:
- do: نليّن التمر في الزبدة على نار هادئة 6 دقائق.
  add: [date 400 g (منزوع النوى), butter 70 g or coconut-oil]
  timer: 6
  skill: [mash]
  cue: يصير عجينة.
- do: نضيف الهيل والبسكويت مكسرًا.
  add: [ground-cardamom 1 tsp, tea-biscuit 150 g or gluten-free-biscuit]
- do: نكوّره وندحرجه في جوز الهند، ونبرّده 30 دقيقة.
  add: [desiccated-coconut 50 g]
  wait: 30
  skill: [shape-balls]
