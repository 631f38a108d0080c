title: حلاوة السميد بالجبن
aliases: [حلاوة سميد, Halawet Smeed]
about: حلوى ليالي الشتاء السريعة، يُدفن فيها الجبن ليذوب بحرارتها.
course: sweet
serves: 6
minutes: {prep: 10, cook: 18}
picture: porridge golden
steps:
- do: إن كان الجبن مالحًا قطّعناه شرائح ونقعناه مسبقًا في ماء بارد نبدّله حتى لا نجد فيه طعم الملوحة. نحمّص السميد في السمن على نار متوسطة 10 دقائق.
  add: [semolina 250 g, ghee 90 g or vegan-butter]
  timer: 10
  skill: [toast]
  cue: يصير بنيًا ذهبيًا.
- do: نذيب السكر في الماء الساخن ونصبّه بحذر، ونحرّك 5 دقائق.
  add: [sugar 220 g, water 2.5 cup]
  timer: 5
  skill: [simmer]
  cue: يتشرب السائل.
- do: ندفن فيه الجبن ونغطيه على نار هادئة 3 دقائق، ثم نرشّ القرفة.
  add: [mozzarella 150 g or akkawi (شرائح قليلة الملح), cinnamon 1 tsp]
  timer: 3
  skill: [melt]
  cue: يمط الجبن.
