title: طماطم متبلة
aliases: [طماطم مخللة بالثوم, قوطة مخللة, Egyptian Marinated Tomatoes]
about: فاتح شهية سريع عند الكبابجي، طماطم متماسكة تحت دقة الثوم.
course: salad
serves: 4
minutes: {prep: 10, wait: 30}
picture: salad red disc
steps:
- do: نقطّع الطماطم حلقات سميكة ونرصّها في طبق.
  add: [tomato 5]
  skill: [chop]
- do: ندق الثوم والفلفل الحار مع الملح والكمون، ونضيف الخل والزيت والشبت.
  add: [garlic 4, green-chili 1, salt 1 tsp, cumin 1 tsp, vinegar 2 tbsp, vegetable-oil 1 tbsp, dill 2 tbsp (مفروم)]
  skill: [pound]
- do: نوزع الخليط عليها ونبرّدها 30 دقيقة.
  wait: 30
  skill: [marinate]
