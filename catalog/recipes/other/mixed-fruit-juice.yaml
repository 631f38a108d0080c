title: عصير كوكتيل طبقات
aliases: [عصير كوكتيل, عصير مشكل, عصير طبقات, كوكتيل فواكه, Layered Fruit Juice]
about: كوكتيل محلات العصير. تبقى طبقاته منفصلة ما دامت ثخينة وصُبّت على مهل.
course: drink
serves: 4
minutes: {prep: 20}
equipment: [خلاط]
picture: cold-drink pink
steps:
- do: نخلط المانجو مع الماء حتى يصير هريسًا ثخينًا، ونوزعه في قاع الكؤوس.
  add: [mango 400 g (لب بارد), water 120 ml]
  skill: [blend]
- do: نشطف الخلاط ونخفق الموز مع الحليب، ونصبّه على ظهر ملعقة فوق الطبقة الأولى.
  add: [banana 2, milk 200 ml or coconut-milk or orange-juice]
- do: نخلط الفراولة مع السكر والماء، ونصبّها بالطريقة نفسها ونقدّم الكؤوس فورًا.
  add: [strawberry 300 g (باردة), sugar 2 tbsp, water 80 ml]
