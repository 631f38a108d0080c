title: سلطة أتشيتشوك
aliases: [شكروب, سلطة البلوف الأوزبكية, Achichuk]
about: رفيقة البلوف، بلا زيت ولا خل، وتتبيلتها عصارة طماطمها.
course: salad
serves: 4
minutes: {prep: 12}
picture: salad red
steps:
- do: نقطع البصل شرائح شفافة ونغسله بماء بارد.
  add: [onion 1]
  skill: [chop]
- do: نقطع الطماطم رقيقة جدًا فوق الوعاء لنحفظ عصارتها.
  add: [tomato 4 (ناضجة)]
- do: نقلّبهما برفق مع الفلفل الأخضر الحار والريحان والملح.
  add: [green-chili 1, basil 0.25, salt 0.5 tsp]
