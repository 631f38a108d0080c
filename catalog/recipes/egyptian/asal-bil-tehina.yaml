title: عسل أسود بالطحينة
aliases: [عسل وطحينة, Egyptian Molasses and Tahini]
about: عسل قصب نجع حمادي مع الطحينة، حلو الفطور في الشتاء.
course: breakfast
serves: 4
minutes: {prep: 3}
picture: dip dark
steps:
- do: نصب العسل الأسود في طبق مسطح.
  add: [molasses 8 tbsp]
- do: نقلّب الطحينة في علبتها حتى تتجانس، ثم نصبها فوقه ونمزجهما مزجًا خفيفًا.
  add: [tahini 4 tbsp]
- do: نقدّمه مع الخبز.
  add: [baladi-bread 2 optional]
