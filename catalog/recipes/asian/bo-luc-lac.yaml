title: مكعبات اللحم الفيتنامية
aliases: [بو لوك لاك, Shaking Beef]
about: اسمه اللحم المهزوز، من هز المقلاة لتتحمر المكعبات من كل وجه.
course: main
serves: 3
minutes: {prep: 15, cook: 8, wait: 20}
picture: saute brown square
steps:
- do: نتبل اللحم بصلصة المحار وصلصة الصويا والثوم والسكر والفلفل الأسود 20 دقيقة.
  add: [beef-tenderloin 500 g (مكعبات), oyster-sauce 1.5 tbsp or coconut-aminos, soy-sauce 1 tbsp or coconut-aminos, garlic 4, sugar 2 tsp, black-pepper 1 tsp]
  wait: 20
  skill: [marinate]
- do: نحمّره مع البصل الأحمر في الزيت الحامي 4 دقائق لكل دفعة، مع هز المقلاة.
  add: [red-onion 1 (فصوص), vegetable-oil 2 tbsp]
  timer: 4
  skill: [sear]
  cue: قشرته داكنة وقلبه طري.
- do: نضعه على جرجير الماء والطماطم ونعصر عليه الليمون الأخضر.
  add: [watercress 1, tomato 2 (شرائح), lime 1]
