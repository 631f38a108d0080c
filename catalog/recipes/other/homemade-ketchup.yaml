title: كاتشب منزلي
aliases: [كاتشب, كاتشاب, كتشب, Homemade Ketchup]
about: كاتشب كثيف حلو حامض من الطماطم المصفاة، للبطاطس والساندويتشات.
course: sauce
serves: 16
minutes: {prep: 5, cook: 35}
equipment: [برطمان نظيف]
picture: sauce red
steps:
- do: نخلط في قدر الطماطم المصفاة ومعجون الطماطم والسكر والخل والملح وبودرة البصل وبودرة الثوم والقرنفل.
  add: [passata 500 g, tomato-paste 3 tbsp, sugar 5 tbsp, apple-vinegar 80 ml or vinegar, salt 1 tsp, onion-powder 1 tsp, garlic-powder 0.5 tsp, ground-clove pinch]
- do: نطهوه على نار هادئة 35 دقيقة والغطاء موارب لأنه يتطاير، ونحرّكه كل 5 دقائق.
  timer: 35
  skill: [reduce]
  cue: تثبت ملعقة منه على الصحن ولا يسيل حولها ماء.
- do: نعبئه في البرطمان حين يفتر، ونحفظه في الثلاجة حتى أسبوعين.
