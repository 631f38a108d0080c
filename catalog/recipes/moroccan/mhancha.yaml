title: المحنشة المغربية
aliases: [محنشة باللوز, Mhancha]
about: حبل من الورقة واللوز يلتف على نفسه كالحنش، ويقتطع منه الضيوف بأيديهم.
course: sweet
serves: 10
minutes: {prep: 60, cook: 30}
equipment: [فرن, محضرة طعام]
picture: layered-pastry golden spiral
steps:
- do: نطحن اللوز مع السكر والمستكة، ونعجنه بالزبدة وماء الزهر والقرفة، ونفتله حبالًا بسماكة الإبهام.
  add: [almond 500 g (مقشر), sugar 200 g, mastic pinch, butter 50 g or coconut-oil, orange-blossom-water 3 tbsp, cinnamon 1 tsp]
  skill: [blend]
- do: نصفّ ورق البريك متراكب الأطراف وندهنه بالزبدة، ونلفه على الحبال لفًا غير مشدود.
  add: [brik-pastry 8 or filo, butter 70 g or vegetable-oil (ذائبة)]
  skill: [filo]
- do: نلوي اللفائف حلزونًا في صينية، ونصل أطرافها وندهن وجهها بصفار البيض.
  add: [egg-yolk 1 optional]
  skill: [shape-dough]
- do: نخبزها في فرن مسخَّن إلى 175 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تذهّب حتى وسطها.
- do: نسقيها ساخنة بالعسل وننثر اللوز الشرائح.
  add: [honey 150 g, sliced-almond 30 g (محمص)]
