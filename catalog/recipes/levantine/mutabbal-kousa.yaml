title: متبل الكوسا
aliases: [متبل لب الكوسا, Zucchini Mutabbal]
about: تصنعه البيوت الشامية يوم المحشي حتى لا يضيع لب الكوسا.
course: side
serves: 4
minutes: {prep: 10, cook: 20, wait: 15}
picture: dip green
steps:
- do: نطهو الكوسا في زيت الزيتون مع الملح على نار متوسطة 20 دقيقة.
  add: [zucchini 600 g (لب أو مبشورة), olive-oil 2 tbsp, salt 0.75 tsp]
  timer: 20
  skill: [saute]
  cue: تذوب ويجف ماؤها.
- do: نهرسها ونتركها تبرد 15 دقيقة.
  wait: 15
  skill: [mash]
- do: نخلطها بالطحينة والزبادي والثوم وعصير الليمون، ونرشّ النعناع المجفف.
  add: [tahini 2 tbsp optional, yogurt 120 g or soy-yogurt, garlic 2 (مهروس), lemon-juice 1 tbsp, dried-mint 1 tsp]
