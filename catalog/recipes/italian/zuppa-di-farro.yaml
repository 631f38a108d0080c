title: شوربة الفارو التوسكانية
aliases: [شوربة الحنطة بالفاصوليا, Zuppa di Farro]
about: من جبال غارفانيانا قرب لوكا، حيث ما زالت هذه الحنطة القديمة تُزرع.
course: soup
serves: 4
minutes: {prep: 15, cook: 50}
picture: soup brown
steps:
- do: نشوّح البصل والجزر والمريمية في زيت الزيتون على نار متوسطة 7 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), fresh-sage 4, olive-oil 4 tbsp]
  timer: 7
  skill: [saute]
  cue: يلين البصل.
- do: نهرس معظم الفاصوليا، ونضيفها كلها مع معجون الطماطم والماء والملح.
  add: [cooked-pinto-bean 450 g, tomato-paste 1 tbsp, water 1.4 l, salt 1.5 tsp]
  skill: [mash]
- do: حين يغلي نضيف الفارو ونطهو على نار هادئة 40 دقيقة والقدر نصف مغطى، ونحرك القاع بين حين وآخر ونزيد ماء ساخنًا إن جف.
  add: [spelt 170 g (مقشور)]
  timer: 40
  skill: [simmer]
  cue: يلين الحب ويثخن الحساء.
