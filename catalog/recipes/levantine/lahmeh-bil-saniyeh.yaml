title: لحمة بالصحن
aliases: [لحمة بالصينية, Lahmeh bil Sahn]
about: طبق لحّامي دمشق وحماة، لحم يُمد رقيقًا تحت شرائح الطماطم ويُرسل إلى الفرن.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
equipment: [فرن]
picture: tray-bake red disc
steps:
- do: نخلط اللحم بالبهارات والملح، ونمدّه رقيقًا في صينية.
  add: [minced-lamb 600 g, allspice 1 tsp, black-pepper 0.5 tsp, salt 1.25 tsp]
- do: نغطيه بشرائح الطماطم والبصل والفلفل الرومي، ونرشّ دبس الرمان.
  add: [tomato 4, onion 1, green-bell-pepper 1, pomegranate-molasses 1 tbsp]
  skill: [chop, layer]
- do: نخبزه في فرن مسخَّن إلى 220 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تتحمر الأطراف ولا أثر للون الوردي.
