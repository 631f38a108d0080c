title: داهي فادا
aliases: [دهي بهلة, دهي بري, Dahi Vada]
about: لقم عدس إسفنجية في زبادي بارد، من أطباق إفطار رمضان في شمال الهند.
course: side
serves: 6
minutes: {prep: 30, cook: 20, wait: 380}
equipment: [خلاط]
picture: meatballs white ball
steps:
- do: ننقع العدس 5 ساعات ثم نصفيه.
  add: [urad-dal 200 g]
  wait: 300
  skill: [soak]
- do: نطحنه مع الزنجبيل والملح والماء البارد، ونخفقه حتى تطفو نقطة منه في الماء.
  add: [ginger 10 g, salt 0.75 tsp, water 110 ml]
  skill: [blend, whisk]
- do: نقلي منه لقمًا في زيت غزير على 170 درجة 6 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 6
  skill: [deep-fry]
  cue: يصير القرص ذهبيًا وهو ناضج من الداخل.
- do: ننقعها في ماء دافئ 20 دقيقة، ثم نعصرها برفق بين الكفين.
  wait: 20
- do: نغمرها بالزبادي المخفوق مع السكر والملح الأسود، ونبرّدها ساعة.
  add: [yogurt 700 g or coconut-yogurt, sugar 1.5 tbsp, black-salt 0.5 tsp]
  wait: 60
- do: نزينها بتشاتني التمر الهندي والكمون والفلفل الكشميري.
  add: [tamarind-chutney 5 tbsp optional, cumin 1 tsp, kashmiri-chili 0.5 tsp]
