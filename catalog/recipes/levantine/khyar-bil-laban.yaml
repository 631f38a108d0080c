title: خيار بلبن
aliases: [لبن وخيار, سلطة لبن بالخيار, سلطة زبادي بالخيار, سلطة روب, Khyar bi Laban]
about: يُقدَّم باردًا بجانب الكبة بالصينية وأطباق الأرز.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 10}
picture: dip white
steps:
- do: ندق الثوم مع الملح.
  add: [garlic 1, salt 0.75 tsp]
  skill: [pound]
- do: نخفقه مع الزبادي حتى ينعم.
  add: [yogurt 600 g or soy-yogurt]
  skill: [whisk]
- do: نضيف الخيار مكعبات صغيرة والنعناع المجفف مفروكًا بين الكفين.
  add: [cucumber 4, dried-mint 2 tsp]
  skill: [chop]
