title: كباب هندي
aliases: [كباب هندي شامي, Kabab Hindi]
about: طبق دمشقي رغم اسمه، أصابع لحم تُخبز فوق بصل وطماطم مسبكة.
course: main
serves: 4
minutes: {prep: 20, cook: 50}
equipment: [فرن]
picture: tray-bake red finger
steps:
- do: نذبّل البصل والفلفل الرومي في الزيت 8 دقائق.
  add: [onion 3 (شرائح), green-bell-pepper 1 (شرائح), vegetable-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم ودبس الرمان والملح ونطهو 10 دقائق، ثم نفرد الصلصة في صينية.
  add: [tomato 6 (مفرومة), pomegranate-molasses 2 tbsp, salt 0.75 tsp]
  timer: 10
  skill: [reduce]
  cue: تتفكك الطماطم.
- do: نخلط اللحم بالبهارات والملح، ونشكّله أصابع قصيرة نصفّها فوق الصلصة.
  add: [minced-lamb 600 g, seven-spice 1.5 tsp, salt 1.25 tsp]
  skill: [shape-balls]
- do: نخبزها في فرن مسخَّن إلى 210 درجات 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تتحمر ولا أثر للون الوردي.
