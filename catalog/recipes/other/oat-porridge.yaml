title: شوفان بالحليب
aliases: [فطور الشوفان, عصيدة الشوفان, Oat Porridge]
about: فطور دافئ يثخن بنشا الشوفان وحده.
course: breakfast
labels: [kids]
serves: 2
minutes: {prep: 5, cook: 7}
picture: porridge cream
steps:
- do: نضع الشوفان والحليب والماء والملح في قدر صغير.
  add: [oat 90 g, milk 350 ml or rice-milk, water 150 ml, salt pinch]
- do: نحرّكه على نار متوسطة 7 دقائق.
  timer: 7
  skill: [simmer]
  cue: يثخن وتلين الرقائق.
- do: نغرفه ونضع فوقه الموز والعسل والقرفة.
  add: [banana 1 (دوائر), honey 1 tbsp, cinnamon 0.25 tsp]
