title: كباب بالكرز
aliases: [لحمة بالكرز, كباب كرز حلبي, Cherry Kebab]
about: كرات لحم حلبية في صلصة الوشنة، وهو كرز صغير حامض ينضج أول الصيف.
course: main
labels: [guests]
serves: 4
minutes: {prep: 25, cook: 38}
picture: meatballs purple ball
steps:
- do: نخلط اللحم بالبهارات والملح، ونكوّره بحجم حبة الكرز الكبيرة.
  add: [minced-lamb 600 g, seven-spice 1.5 tsp, salt 1.25 tsp]
  skill: [shape-balls]
- do: نحمّر الكرات في السمن 7 دقائق ونرفعها.
  add: [ghee 1 tbsp or vegetable-oil]
  timer: 7
  skill: [brown]
  cue: تتحمر من كل جهة.
- do: نطهو الكرز مع السكر ودبس الرمان والماء في المقلاة نفسها 20 دقيقة.
  add: [sour-cherry 700 g (بلا نوى), sugar 3 tbsp, pomegranate-molasses 1 tbsp, water 0.5 cup]
  timer: 20
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نعيد الكرات ونطهو 10 دقائق.
  timer: 10
  skill: [simmer]
  cue: لا أثر للون الوردي في قلب الكرة.
- do: نسكبها فوق مثلثات الخبز، ونرشّ القرفة والبقدونس والصنوبر.
  add: [pita 2 optional, cinnamon 0.5 tsp, parsley 0.25, pine-nut 30 g optional (محمص)]
